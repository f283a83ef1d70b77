import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/theme';
import { createDoubleTapDetector } from '../helpers/doubleTap.helper';

// Shared by all controls, because the second tap can land on a different one.
const detectDoubleTap = createDoubleTapDetector();

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress(): void;
  /** For a control whose press moves a similar one under the finger, such as the next row's. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch size and pressed and disabled feedback. */
export default function Touchable({
  role = 'button',
  onPress,
  ignoresDoubleTap = false,
  style,
  ...props
}: Props): ReactElement {
  const isSecondTapRef = useRef(false);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    isSecondTapRef.current = ignoresDoubleTap && detectDoubleTap(nativeEvent);
  }

  function handlePress(): void {
    if (!isSecondTapRef.current) onPress();
    // A screen reader presses without a touch.
    isSecondTapRef.current = false;
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.55 },
});
