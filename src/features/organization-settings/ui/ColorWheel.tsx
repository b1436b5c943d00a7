import {useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';

interface ColorWheelProps {
  color: string;
  onChange: (color: string) => void;
  /** A surrounding scroll view must stop scrolling during a drag. */
  onDraggingChange: (isDragging: boolean) => void;
}

/**
 * The library also reports a colour on layout and whenever `color` changes,
 * rounded through HSV. Only reports made during a drag are passed on, so that
 * the wheel never alters a colour that was typed or saved.
 */
export function ColorWheel({
  color,
  onChange,
  onDraggingChange,
}: ColorWheelProps): ReactElement {
  const [colorAtDragStart, setColorAtDragStart] = useState<string | null>(null);
  const reportedColorRef = useRef(color);

  function startDrag(): void {
    setColorAtDragStart(color);
    onDraggingChange(true);
    // The touched colour is reported just before the drag starts.
    onChange(reportedColorRef.current);
  }

  function endDrag(): void {
    setColorAtDragStart(null);
    onDraggingChange(false);
  }

  return (
    <View
      aria-hidden
      testID="color-wheel"
      onTouchCancel={endDrag}
      className="h-[200px] touch-none">
      <ColorPicker
        row
        noSnap
        swatches={false}
        thumbSize={32}
        sliderSize={32}
        color={colorAtDragStart ?? color}
        onInteractionStart={startDrag}
        onColorChange={reportedColor => {
          reportedColorRef.current = reportedColor;
          if (colorAtDragStart !== null) {
            onChange(reportedColor);
          }
        }}
        onColorChangeComplete={endDrag}
      />
    </View>
  );
}
