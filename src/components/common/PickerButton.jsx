import { Keyboard } from 'react-native';

import { ValueBox } from './Field';
import Touchable from './Touchable';

/** A ValueBox that opens a picker. Its accessible name is "label, value". */
const PickerButton = ({ label, onPress, disabled, ...boxProps }) => (
  <Touchable
    aria-label={`${label}, ${boxProps.text || boxProps.placeholder}`}
    disabled={disabled}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
  >
    <ValueBox {...boxProps} />
  </Touchable>
);

export default PickerButton;
