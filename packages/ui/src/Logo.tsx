import { StyleSheet, View } from 'react-native';
import { colors } from './tokens';

/** The app icon's barrier, with its arm on the way up. */
export function Logo() {
  return (
    <View aria-hidden style={styles.tile}>
      <View style={styles.arm}>
        <View style={styles.stripe} />
        <View style={styles.stripe} />
      </View>
      <View style={styles.post}>
        <View style={styles.pivot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 80,
    height: 80,
    borderRadius: 20,
    backgroundColor: colors.text,
  },
  arm: {
    position: 'absolute',
    left: 20,
    top: 28,
    width: 50,
    height: 9,
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 18,
    borderRadius: 5,
    backgroundColor: colors.onColor,
    transform: [{ rotate: '-38deg' }],
  },
  stripe: { width: 8, backgroundColor: colors.primary },
  post: {
    position: 'absolute',
    left: 16,
    top: 39,
    width: 18,
    height: 26,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
  pivot: {
    width: 6,
    height: 6,
    margin: 6,
    borderRadius: 3,
    backgroundColor: colors.onColor,
  },
});
