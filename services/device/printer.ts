// Adapts expo-print.

import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { moveUri } from './files';

export const devicePrinter: Printer = {
  async printToFile({ html, widthPt, heightPt, outputPath }) {
    // Without `textZoom`, Android scales the text by the system font size.
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      textZoom: 100,
    });
    await moveUri(uri, outputPath);
  },
};
