const COLLAPSED_HEIGHT = 112;
/** Room for one marker and the margins that a map keeps when it fits its camera. */
const MIN_MAP_HEIGHT = 80;
const MIN_READABLE_SHEET_HEIGHT = 160;

interface SheetLayout {
  collapsedHeight: number;
  restingHeight: number;
  /** The part of the map that the camera leaves to the sheet. */
  coveredHeight: number;
}

/**
 * Shares `availableHeight` between a map and its sheet. The heights stay
 * distinct, because the sheet library finds a snap point by its position.
 */
export function getSheetLayout(
  availableHeight: number,
  preferredHeight: number,
): SheetLayout {
  const coveredHeight = Math.max(
    0,
    Math.min(preferredHeight, availableHeight - MIN_MAP_HEIGHT),
  );
  const hasRoomForMap = coveredHeight >= MIN_READABLE_SHEET_HEIGHT;
  const restingHeight = hasRoomForMap
    ? coveredHeight
    : Math.max(2, availableHeight - 1);
  return {
    collapsedHeight: Math.min(COLLAPSED_HEIGHT, restingHeight - 1),
    restingHeight,
    coveredHeight,
  };
}
