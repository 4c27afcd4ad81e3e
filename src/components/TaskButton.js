import { useState } from 'react';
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
  const [isBusy, setIsBusy] = useState(false);

  async function runAfterPrompt() {
    const answer = await prompt();
    if (answer) {
      setIsBusy(true);
      await task(answer).finally(() => setIsBusy(false));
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
