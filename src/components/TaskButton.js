import { useBusyState } from '../hooks/useBusyState';
import { Button } from './buttons';

/**
 * One of several buttons that share `action`; it is busy while its own `task`
 * runs. `prompt` opens a dialog first: `task` receives its answer, and does not
 * run if that is falsy.
 */
export function TaskButton({
  Component = Button,
  action,
  prompt = () => true,
  task,
  ...props
}) {
  const { isBusy, trackTask } = useBusyState();

  async function runAfterPrompt() {
    const answer = await prompt();
    if (answer) {
      await trackTask(() => task(answer));
    }
  }

  return (
    <Component
      isBusy={isBusy}
      onPress={() => action.runTask(runAfterPrompt)}
      {...props}
    />
  );
}
