import 'react-image-crop/dist/ReactCrop.css';

import {useState} from 'react';
import {ReactCrop} from 'react-image-crop';

import {type ImageRegion, wholeImage} from '../adapters/renderImage';
import {Dialog} from './Dialog';

interface CropperProps {
  uri: string;
  onClose: (region: ImageRegion | null) => void;
}

export function Cropper({uri, onClose}: CropperProps) {
  const [region, setRegion] = useState(wholeImage);

  return (
    <Dialog title="Crop photo" variant="screen">
      <div className="system-content">
        <ReactCrop
          keepSelection
          ruleOfThirds
          minWidth={48}
          minHeight={48}
          crop={{...region, unit: '%'}}
          onChange={(_pixelRegion, percentRegion) => setRegion(percentRegion)}>
          <img src={uri} alt="" />
        </ReactCrop>
      </div>
      <footer>
        <button onClick={() => onClose(null)}>Cancel</button>
        <button className="primary" onClick={() => onClose(region)}>
          Use photo
        </button>
      </footer>
    </Dialog>
  );
}
