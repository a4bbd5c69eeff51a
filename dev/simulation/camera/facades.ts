/** A rectangle on a wall: metres along the wall, and metres above the ground. */
export type Panel = [startM: number, endM: number, bottomM: number, topM: number];

export interface Facade {
  wallColor: [hue: number, saturation: number, lightness: number];
  /** Without a colour, the details have that of the wall. */
  detailColor?: string;
  listDetails(lengthM: number, heightM: number): Panel[];
}

function listCentres(lengthM: number, spacingM: number): number[] {
  const count = Math.floor(lengthM / spacingM);
  return Array.from({length: count}, (_, index) => ((index + 0.5) * lengthM) / count);
}

function listWindows(lengthM: number, heightM: number): Panel[] {
  return listCentres(lengthM, 4.5).flatMap(centreM =>
    listCentres(heightM, 3.8).map((levelM): Panel => [
      centreM - 0.6,
      centreM + 0.6,
      levelM - 0.9,
      levelM + 0.9,
    ]),
  );
}

function listMerlons(lengthM: number, heightM: number): Panel[] {
  return listCentres(lengthM, 4.5).map(centreM => [
    centreM - 1.3,
    centreM + 1.3,
    heightM - 0.2,
    heightM + 2,
  ]);
}

function listStripes(lengthM: number, heightM: number): Panel[] {
  return [0.2, 0.5, 0.8].map(fraction => [
    0,
    lengthM,
    fraction * heightM,
    (fraction + 0.15) * heightM,
  ]);
}

export const FACADES = {
  building: {wallColor: [40, 42, 80], detailColor: '#8A8574', listDetails: listWindows},
  fort: {wallColor: [33, 46, 67], listDetails: listMerlons},
  lighthouse: {wallColor: [40, 30, 93], detailColor: '#C2384A', listDetails: listStripes},
  monument: {wallColor: [210, 8, 72], listDetails: () => []},
} satisfies Record<string, Facade>;
