import Wrench from 'lucide-react-native/icons/wrench';
import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useSystemColorScheme} from '@/shared/theme/appearance';
import {DOORPATH_COLOR} from '@/shared/theme/createTheme';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {EmptyState} from '@/shared/ui/EmptyState';

function CrashScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  const {SystemBars} = useAdapters();
  const scheme = useSystemColorScheme();
  return (
    <ThemeProvider
      scheme={scheme}
      brandColor={DOORPATH_COLOR}
      className="flex-1">
      <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
      <EmptyState
        className="bg-background"
        icon={Wrench}
        title={t('errors.crashTitle')}
        message={t('errors.crashHint')}
        action={{label: t('actions.retry'), onPress: onRetry}}
      />
    </ThemeProvider>
  );
}

/** Retry starts the app again from what is stored on the phone. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {hasFailed: boolean}
> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
