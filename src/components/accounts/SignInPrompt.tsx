import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { StateMessage } from '@/components/ui/StateMessage';
import { openSignIn } from '@/hooks/accounts/requireAccount';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';

/** The signed-out state of a whole screen. */
export function SignInPrompt({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <View className="grow justify-center">
        <StateMessage
          icon={UserRound}
          title={title}
          message={message}
          action={{ label: t('accounts.signIn.action'), onPress: () => openSignIn('account') }}
        />
      </View>
    </ScrollView>
  );
}
