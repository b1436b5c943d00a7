import {type ChangeEvent, useState} from 'react';

import type {PreviewDevice} from '../device/types';

const sampleText = 'Order 48213, 2 parcels\nMara Lindqvist\nLinden Street 12';

export function ShareControls({device}: {device: PreviewDevice}) {
  const [text, setText] = useState(sampleText);

  function shareFile({target}: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      device.shareImage(URL.createObjectURL(file));
    }
    // Otherwise choosing the same file again raises no change event.
    target.value = '';
  }

  return (
    <section>
      <h2>Share to Doorpath</h2>
      <textarea
        aria-label="Text to share"
        rows={3}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <footer>
        <button onClick={() => device.shareText(text)}>As text</button>
        <button onClick={() => device.shareScreenshot(text.split('\n'))}>
          As screenshot
        </button>
        <label>
          Image file…
          <input hidden type="file" accept="image/*" onChange={shareFile} />
        </label>
      </footer>
    </section>
  );
}
