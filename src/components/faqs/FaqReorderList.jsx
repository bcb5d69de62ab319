import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { getDropIndex, moveItem } from '../../utils/reordering';
import { Stack, Text, useHasLargeText } from '../common';
import DraggableRow from './DraggableRow';
import MoveButtons from './MoveButtons';

const QuestionRows = ({ faqs, onChange }) => {
  const heightsById = useRef({});
  const hasLargeText = useHasLargeText();

  const moveFaq = (fromIndex, toIndex) => {
    if (toIndex !== fromIndex) {
      onChange(moveItem(faqs, fromIndex, toIndex));
    }
  };

  const dropFaq = (index, distance) => {
    const rowHeights = faqs.map(
      ({ id }) => heightsById.current[id] + spacing.sm,
    );
    moveFaq(index, getDropIndex(rowHeights, index, distance));
  };

  return faqs.map(({ id, question }, index) => (
    <DraggableRow
      key={id}
      handleTestId={`dragHandle:${id}`}
      onLayout={event => {
        heightsById.current[id] = event.nativeEvent.layout.height;
      }}
      onDrop={distance => dropFaq(index, distance)}
    >
      <View style={[styles.fill, !hasLargeText && styles.row]}>
        <Text variant="bodyStrong" style={!hasLargeText && styles.fill}>
          {question}
        </Text>
        <MoveButtons
          name={question}
          index={index}
          itemCount={faqs.length}
          onMove={toIndex => moveFaq(index, toIndex)}
        />
      </View>
    </DraggableRow>
  ));
};

/** @param {Function} props.onChange Called with all FAQs of groups in their new order. */
const FaqReorderList = ({ groups, onChange }) => {
  const submitGroups = newGroups =>
    onChange(newGroups.flatMap(group => group.faqs));

  const replaceFaqs = (changedGroup, faqs) =>
    submitGroups(
      groups.map(group => (group === changedGroup ? { faqs } : group)),
    );

  return groups.map((group, index) => (
    <Stack key={group.id} gap="sm">
      <View style={styles.row}>
        <Text variant="section" role="heading" style={styles.fill}>
          {group.category}
        </Text>
        <MoveButtons
          name={group.category}
          index={index}
          itemCount={groups.length}
          onMove={toIndex => submitGroups(moveItem(groups, index, toIndex))}
        />
      </View>
      <QuestionRows
        faqs={group.faqs}
        onChange={faqs => replaceFaqs(group, faqs)}
      />
    </Stack>
  ));
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});

export default FaqReorderList;
