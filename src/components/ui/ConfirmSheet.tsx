import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import { size } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

export type Question = { title: string; message: string; confirmLabel: string; onConfirm: () => void };

export function ConfirmSheet({ question, onClose }: { question: Question; onClose: () => void }) {
  const confirm = () => {
    onClose();
    question.onConfirm();
  };
  return (
    <Modal
      isVisible
      aria-label={question.title}
      animationIn="fadeIn"
      animationInTiming={1}
      backdropTransitionInTiming={1}
      onBackButtonPress={onClose}
    >
      <ScrollView style={styles.sheet}>
        <Card title={question.title} stripe="negative">
          <Text>{question.message}</Text>
          <Button label="Cancel" onPress={onClose} />
          <Button label={question.confirmLabel} kind="danger" onPress={confirm} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { alignSelf: 'center', flexGrow: 0, maxWidth: size.content / 2, width: '100%' },
});
