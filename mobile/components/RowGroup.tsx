import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type Role } from 'react-native';
import { radius } from '@/mobile/constants/scales';
import { Card } from './Card';
import { Divider } from './Divider';

type Props = { children: ReactNode; role?: Role; 'aria-label'?: string };

/** Rows in one card, with a line between each. */
export function RowGroup({ children, ...props }: Props) {
  return (
    <Card {...props} flush style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: radius.group } });
