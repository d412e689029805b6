import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { Column } from '../Layout';
import { Text } from '../Text';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap={6} style={styles.heading}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text tone="second">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.sm } });
