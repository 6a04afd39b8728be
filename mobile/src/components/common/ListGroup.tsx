import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  children: ReactNode;
  title?: string;
  detail?: string;
}

/** A card of rows with dividers. It renders nothing when it has no rows. */
export function ListGroup({ children, title, detail }: ListGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={title ? styles.titledGroup : undefined}>
      {title ? <SectionHeader title={title} detail={detail} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  titledGroup: { gap: SPACING.sm, marginTop: SPACING.xs },
  card: { paddingVertical: 0, gap: 0 },
});
