import {memo} from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../theme/Colors';

/** Always decorative: the control around it carries the name. */
export const Icon = memo(function Icon({name, size = 22, color = colors.primary}) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
});
