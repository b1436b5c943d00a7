export const largeViewport = {width: 390, height: 844};
export const smallViewport = {width: 320, height: 568};

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: typeof largeViewport;
}

const light: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: largeViewport,
};
const dark: Variant = {...light, name: 'dark', colorScheme: 'dark'};

export const defaultVariant = light;

export const variantsByMode = {
  accessibility: [light, dark],
  quick: [light],
  all: [
    light,
    dark,
    {...dark, name: 'small-dark', viewport: smallViewport},
    {...light, name: 'small-light', viewport: smallViewport},
  ],
  yellow: [
    {...light, name: 'yellow-light'},
    {...dark, name: 'yellow-dark'},
  ],
};

export interface SceneOptions {
  sceneMode: keyof typeof variantsByMode;
}
