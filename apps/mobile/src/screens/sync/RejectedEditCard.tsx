import type { ReactNode } from 'react';
import { useErrorToast } from '../../components/useErrorToast';
import { useLabValueName } from '../../components/useLabValueName';
import { useSyncStatus, type RejectedEdit } from '../../data';
import {
  Banner,
  Button,
  Card,
  ListGroup,
  SCREEN_GAP,
  Text,
  useConfirm,
  XStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { describeEdit, describeRejection, type EditField } from './describeEdit';

function FieldRow({ label, value }: EditField): ReactNode {
  return (
    <XStack
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      py="2"
      gap="3"
      justify="space-between"
    >
      <Text color="textSecondary" style={{ maxWidth: '55%' }}>
        {label}
      </Text>
      <Text variant="bodyStrong" align="right" style={{ flex: 1 }}>
        {value}
      </Text>
    </XStack>
  );
}

export function RejectedEditCard({ edit }: { edit: RejectedEdit }): ReactNode {
  const localization = useI18n();
  const { t } = localization;
  const { dismissRejectedEdit } = useSyncStatus();
  const getLabValueName = useLabValueName();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();

  function getName(labValueId: string): string {
    const name = getLabValueName(labValueId);
    return name === labValueId ? t('sync.field.deletedValue') : name;
  }

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.rejected.dismissTitle'),
      message: t('sync.rejected.dismissMessage'),
      confirmLabel: t('sync.rejected.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await dismissRejectedEdit(edit.id);
  }

  const { title, fields } = describeEdit(edit, { ...localization, getName });
  return (
    <Card mt={SCREEN_GAP}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <Banner
        variant="warning"
        title={t(`sync.rejected.action.${edit.action}`)}
        message={describeRejection(edit, localization)}
      />
      <ListGroup isFlat>
        {fields.map((field, index) => (
          <FieldRow key={index} {...field} />
        ))}
      </ListGroup>
      <Button
        label={t('sync.rejected.dismiss')}
        variant="secondary"
        isCompact
        onPress={() => void confirmDismissal().catch(showError)}
      />
    </Card>
  );
}
