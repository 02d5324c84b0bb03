import { memo } from 'react';
import { View } from 'react-native';
import { formatInitials } from '../../domain/formatting';
import { createThemedStyles, radius } from '../../theme';
import { Text } from '../base/Text';

function AvatarContent({ name, size = 44 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="value"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

/** A decorative circle with the initials of `name`. */
export const Avatar = memo(AvatarContent);

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.infoBackground,
  },
}));
