import { t } from '@liftbar/i18n';
import { showToast, type Notice } from '@liftbar/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useSignedIn } from '../session/hooks';
import { failureNotice } from './failures';

export type Confirmation = Omit<Notice, 'tone'>;

interface Options {
  /** Goes back once the change is saved. */
  closesScreen?: boolean;
  onSaved?: () => void;
  /** True when it has shown the failure itself. */
  showFailure?: (error: unknown) => boolean;
}

/** A change on the server: sent once, answered with a toast, then all is reloaded. */
export function useEdit<Input = void>(
  save: (input: Input) => Promise<Confirmation>,
  options: Options = {}
) {
  const { access } = useSignedIn();
  const queries = useQueryClient();
  const navigation = useNavigation();
  const reload = () =>
    Promise.all([access.refresh(), queries.invalidateQueries()]);

  return useMutation({
    mutationFn: save,
    onSuccess(confirmation) {
      showToast({ tone: 'success', ...confirmation });
      options.onSaved?.();
      if (options.closesScreen && navigation.isFocused()) navigation.goBack();
      return reload();
    },
    onError(error) {
      if (!options.showFailure?.(error))
        showToast(failureNotice(error, t('trouble.notSaved')));
      // A refusal often means stale rights, and a lost answer may hide a save.
      void reload();
    },
  });
}
