import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useTheme } from '@/theme';
import { toPaperTheme } from '@/theme/paper';
import { QuestionDialog } from './QuestionDialog';
import { AskContext, type Question } from './questions';
import { TopLayer } from './TopLayer';

interface KitProviderProps {
  /** Toasts and banners. They stay above sheets and dialogs. */
  notices?: ReactNode;
  children: ReactNode;
}

interface Pending {
  question: Question;
  resolve: (text: string | null) => void;
}

export function KitProvider({
  notices,
  children,
}: KitProviderProps): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  const [pending, setPending] = useState<Pending>();
  const ask = useCallback(
    (question: Question) =>
      new Promise<string | null>((resolve) =>
        setPending({ question, resolve }),
      ),
    [],
  );

  const dialog = pending && (
    <TopLayer content={notices}>
      <QuestionDialog
        key={pending.question.title}
        question={pending.question}
        onAnswer={(text) => {
          setPending((current) => (current === pending ? undefined : current));
          pending.resolve(text);
        }}
      />
    </TopLayer>
  );

  return (
    <AskContext value={ask}>
      <PaperProvider theme={paperTheme}>
        <TopLayer content={dialog ?? notices}>{children}</TopLayer>
      </PaperProvider>
    </AskContext>
  );
}
