/** Marker fills. They are the same in both themes, because imagery is. */
export const mapColors = {
  position: '#1A6FE8',
  positionHalo: 'rgba(26, 111, 232, 0.2)',
  parking: '#1A62D6',
  door: '#C2410C',
  access: '#7138C8',
  elevator: '#33475B',
  trolley_ramp: '#0B7A5C',
  available: '#1650A8',
  unlocked: '#17803A',
  no_data: '#5B6873',
};
