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
 * rounded through HSV, and completes those reports at once. Only the reports of
 * a touch are passed on, so that the wheel never alters a typed or saved colour.
 */
export function ColorWheel({
  color,
  onChange,
  onDraggingChange,
}: ColorWheelProps): ReactElement {
  const [colorAtDragStart, setColorAtDragStart] = useState<string | null>(null);
  const touchedColorRef = useRef<string | null>(null);

  function startDrag(): void {
    setColorAtDragStart(color);
    onDraggingChange(true);
    // A touch reports its colour before the drag starts, unless it missed the wheel.
    if (touchedColorRef.current !== null) {
      onChange(touchedColorRef.current);
    }
  }

  function endDrag(): void {
    touchedColorRef.current = null;
    setColorAtDragStart(null);
    onDraggingChange(false);
  }

  return (
    <View
      aria-hidden
      testID="color-wheel"
      onTouchCancel={endDrag}
      className="h-[176px] touch-none">
      <ColorPicker
        row
        noSnap
        swatches={false}
        thumbSize={32}
        sliderSize={32}
        color={colorAtDragStart ?? color}
        onInteractionStart={startDrag}
        onColorChange={reportedColor => {
          touchedColorRef.current = reportedColor;
          if (colorAtDragStart !== null) {
            onChange(reportedColor);
          }
        }}
        onColorChangeComplete={endDrag}
      />
    </View>
  );
}
