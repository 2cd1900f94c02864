// The illustrations that the development data sets use as photos.

import type { ImageSize } from '../../services/images';

export interface Picture extends ImageSize {
  /** The value that Metro gives the required file, for `Asset.fromModule`. */
  assetModule: number;
}

function defineSquare(assetModule: number): Picture {
  return { assetModule, width: 1000, height: 1000 };
}

function definePage(assetModule: number): Picture {
  return { assetModule, width: 780, height: 1000 };
}

export const PICTURES = {
  chronograph: defineSquare(require('./pictures/chronograph.jpg')),
  chronographDial: defineSquare(require('./pictures/chronograph-dial.jpg')),
  chronographBack: defineSquare(require('./pictures/chronograph-back.jpg')),
  chronographCondition: defineSquare(require('./pictures/chronograph-condition.jpg')),
  diver: defineSquare(require('./pictures/diver.jpg')),
  dressWatch: defineSquare(require('./pictures/dress-watch.jpg')),
  pocketWatch: defineSquare(require('./pictures/pocket-watch.jpg')),
  pilotWatch: defineSquare(require('./pictures/pilot-watch.jpg')),
  goldCoin: defineSquare(require('./pictures/gold-coin.jpg')),
  silverCoin: defineSquare(require('./pictures/silver-coin.jpg')),
  gradedCard: defineSquare(require('./pictures/graded-card.jpg')),
  sapphireRing: defineSquare(require('./pictures/sapphire-ring.jpg')),
  pearls: defineSquare(require('./pictures/pearls.jpg')),
  emeraldPendant: defineSquare(require('./pictures/emerald-pendant.jpg')),
  harborPainting: defineSquare(require('./pictures/harbor-painting.jpg')),
  woodblockPrint: defineSquare(require('./pictures/woodblock-print.jpg')),
  guitar: defineSquare(require('./pictures/guitar.jpg')),
  sneaker: defineSquare(require('./pictures/sneaker.jpg')),
  receipt: definePage(require('./pictures/receipt.jpg')),
  appraisal: definePage(require('./pictures/appraisal.jpg')),
  serviceRecord: definePage(require('./pictures/service-record.jpg')),
};
