export const MAX_INTRODUCTION_WORDS = 90;

export interface Introduction {
  placeId: string;
  text: string;
  /** The ids of the source records. */
  basedOn: string[];
  generatedAt: string;
  method: 'onDeviceModel' | 'excerpt';
}
