import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../../theme';

function IconContent({ name, size = 24, color = 'textSecondary', label }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}

/** A Material Design icon in a `color` token; decorative unless it has a `label`. */
export const Icon = memo(IconContent);
