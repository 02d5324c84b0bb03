import { View } from 'react-native';
import { Icon, IconButton, ListRow, PhotoTile } from '../../../components';
import { createThemedStyles, radius } from '../../../theme';

const IMAGE_SIZE = 56;

/** A planogram item or POP material. While `isReordering`, its arrows call `onMove(offset)`. */
export function ChecklistRow({
  name,
  icon,
  imageKey,
  isFirst,
  isLast,
  isReordering,
  onMove,
  onPress,
}) {
  const styles = useStyles();
  const image = imageKey ? (
    <PhotoTile
      photo={{ id: imageKey }}
      label="Reference image"
      style={styles.image}
    />
  ) : (
    <View style={[styles.image, styles.placeholder]}>
      <Icon name={icon} color="primary" />
    </View>
  );
  if (!isReordering) {
    return <ListRow leading={image} title={name} onPress={onPress} />;
  }
  return (
    <ListRow
      leading={image}
      title={name}
      trailing={
        <View style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            color="primary"
            label={`Move up: ${name}`}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            color="primary"
            label={`Move down: ${name}`}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.infoBackground,
  },
  arrows: { flexDirection: 'row' },
}));
