import { StyleSheet } from 'react-native';
import { gap, lift } from '../theme';
import { Button, type ButtonProps } from './Button';

/** The room to leave at the end of a list that runs under the button. */
export const FAB_CLEARANCE = 88;

export function Fab(props: ButtonProps) {
  return <Button style={styles.fab} {...props} />;
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: gap.lg, bottom: gap.lg, minHeight: 56, ...lift },
});
