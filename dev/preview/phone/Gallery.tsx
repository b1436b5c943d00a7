import doorUri from '../samples/door.svg';
import doorbellUri from '../samples/doorbell.svg';
import logoUri from '../samples/logo.svg';
import {Dialog} from './Dialog';

export interface GalleryImage {
  uri: string;
  isPng: boolean;
}

const sampleImages = [
  {name: 'Door', uri: doorUri, isPng: false},
  {name: 'Doorbell', uri: doorbellUri, isPng: false},
  {name: 'Logo', uri: logoUri, isPng: true},
];

export function Gallery({
  onClose,
}: {
  onClose: (image: GalleryImage | null) => void;
}) {
  function selectFile(file: File | undefined) {
    if (file) {
      onClose({
        uri: URL.createObjectURL(file),
        isPng: file.type === 'image/png',
      });
    }
  }

  return (
    <Dialog title="Gallery" variant="sheet">
      <div className="gallery-grid">
        {sampleImages.map(image => (
          <button key={image.name} onClick={() => onClose(image)}>
            <img src={image.uri} alt={image.name} />
          </button>
        ))}
      </div>
      <footer>
        <button onClick={() => onClose(null)}>Cancel</button>
        <label className="primary">
          Choose a file
          <input
            hidden
            type="file"
            accept="image/*"
            onChange={event => selectFile(event.target.files?.[0])}
          />
        </label>
      </footer>
    </Dialog>
  );
}
