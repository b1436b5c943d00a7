import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';

import type {TextRecognition} from '@/shared/adapters/types';

export const textRecognition: TextRecognition = {
  async recognizeText(imageUri) {
    const {createWorker, OEM} = await import('tesseract.js');
    // Tesseract downloads from a CDN unless all three paths are set.
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath,
      corePath,
      langPath: new URL('.', new URL(languageDataUrl, location.href)).href,
      cacheMethod: 'none',
      // Without a handler, a failed job also throws an uncaught error.
      errorHandler: () => {},
    });
    try {
      const {data} = await worker.recognize(imageUri);
      return data.text.replace(/\n+/g, '\n').trim();
    } finally {
      await worker.terminate();
    }
  },
};
