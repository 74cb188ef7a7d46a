import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  IconButton,
  Logo,
  MIN_TOUCH_SIZE,
  PlainScreen,
  Text,
  useLayout,
  View,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ExampleCards } from './ExampleCards';

/** Below this window height, the full layout would push the buttons out of view. */
const FULL_LAYOUT_MIN_HEIGHT = 760;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useI18n();
  const { isTextLarge } = useLayout();
  const isCompact = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;

  return (
    <PlainScreen>
      <XStack items="center" pt={isCompact ? 0 : '4'}>
        <View flex={1} pl={MIN_TOUCH_SIZE} items="center">
          <Logo isLarge />
        </View>
        <IconButton
          icon="language-outline"
          label={t('settings.visitorTitle')}
          onPress={() => navigation.navigate('Appearance')}
        />
      </XStack>
      <YStack grow={1} justify="space-evenly" gap="4">
        {!isTextLarge && <ExampleCards isCompact={isCompact} />}
        <YStack maxW={330} self="center" gap="2">
          <Text variant={isCompact ? 'title' : 'display'} headingLevel={2} align="center">
            {t('auth.welcome.title')}
          </Text>
          <Text variant={isCompact ? 'body' : 'paragraph'} color="textSecondary" align="center">
            {t('auth.welcome.message')}
          </Text>
        </YStack>
      </YStack>
      <YStack gap="2">
        <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('Register')} />
        <Button
          label={t('auth.signIn')}
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label={t('auth.welcome.browse')}
          variant="plain"
          isCompact={isCompact}
          onPress={() => navigation.navigate('VisitorCatalogue')}
        />
      </YStack>
    </PlainScreen>
  );
}
