import type { ReactElement } from 'react';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { ToastHost } from './src/components/feedback/ToastHost';
import { QuestionHost } from './src/components/modals/QuestionHost';
import { SheetHost } from './src/components/modals/SheetHost';
import { Navigator } from './src/navigation/Navigator';
import { StartUp } from './src/navigation/StartUp';
import { ServerDataProvider } from './src/services/api/ServerDataProvider';
import { LookProvider } from './src/themes/LookProvider';

export function App(): ReactElement {
  return (
    <LookProvider>
      <ErrorBoundary>
        <StartUp>
          <ServerDataProvider>
            <SheetHost>
              <Navigator />
            </SheetHost>
          </ServerDataProvider>
        </StartUp>
        <QuestionHost />
        <ToastHost />
      </ErrorBoundary>
    </LookProvider>
  );
}
