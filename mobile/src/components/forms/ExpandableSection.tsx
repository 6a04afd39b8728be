import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface ExpandableSectionProps {
  children: ReactNode;
  title: string;
  detail: string;
  isInitiallyExpanded: boolean;
}

/** Keeps optional fields out of the way. It cannot collapse again, so it never hides an error. */
export function ExpandableSection({
  children,
  title,
  detail,
  isInitiallyExpanded,
}: ExpandableSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isExpanded) return <View style={styles.content}>{children}</View>;
  return (
    <ListGroup>
      <ListRow
        icon="add"
        title={title}
        detail={detail}
        aria-expanded={false}
        accessory={<Icon name="chevron-down" color="textMuted" />}
        onPress={() => setIsExpanded(true)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
