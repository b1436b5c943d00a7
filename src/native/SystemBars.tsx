import type {ReactElement} from 'react';
import {SystemBars as EdgeToEdgeSystemBars} from 'react-native-edge-to-edge';

interface SystemBarsProps {
  style: 'light' | 'dark';
}

export function SystemBars({style}: SystemBarsProps): ReactElement {
  // The status bar lies over the header, the navigation bar over the screen's
  // background, which follows the colour scheme.
  return (
    <EdgeToEdgeSystemBars style={{statusBar: style, navigationBar: 'auto'}} />
  );
}
