import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import { palette, size, space } from '@/constants/theme';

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
      // The library's own backdrop logs an error under React 19 in a browser.
      hasBackdrop={false}
      style={styles.backdrop}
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
  backdrop: { backgroundColor: palette.scrim, margin: 0, padding: space.lg },
  sheet: { alignSelf: 'center', flexGrow: 0, maxWidth: size.content / 2, width: '100%' },
});
