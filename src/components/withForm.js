import { memo } from 'react';

/**
 * Gives `Content` the `form` of `useOwnForm(props)`. `useForm` renders its owner
 * again at mount and on submit; those renders do not reach `Content`.
 */
export function withForm(useOwnForm, Content) {
  const MemoizedContent = memo(Content);
  return function FormOwner(props) {
    return <MemoizedContent form={useOwnForm(props)} {...props} />;
  };
}
