import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { StateMessage } from '@/components/ui/StateMessage';
import { i18n } from '@/i18n/i18n';

/** Replaces a tree that threw while rendering with a way to start it again. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <StateMessage
          icon={TriangleAlert}
          title={i18n.t('common.crashTitle')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </View>
    );
  }
}
