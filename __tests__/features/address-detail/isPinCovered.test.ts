import {isPinCovered} from '@/features/address-detail/model/isPinCovered';

const PIN = {lat: 52.1, lng: 5.1};
/** 11 metres north of `PIN`. */
const DOOR = {lat: 52.1001, lng: 5.1};

function createMap(height: number) {
  return {
    camera: {points: [PIN, DOOR], maxZoom: 19},
    size: {width: 320, height},
    padding: {top: 0, right: 0, bottom: 0, left: 0},
  };
}

test('a marker is clear of the pin on a map with room for both', () => {
  expect(isPinCovered(PIN, [DOOR], createMap(240))).toBe(false);
});

test('the same marker covers the pin on a low map', () => {
  expect(isPinCovered(PIN, [DOOR], createMap(100))).toBe(true);
});

test('a marker at the position of the pin covers it on any map', () => {
  expect(isPinCovered(PIN, [DOOR, PIN], createMap(800))).toBe(true);
});
