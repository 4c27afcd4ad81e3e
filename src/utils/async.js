/** Lets pending input and rendering run between chunks of a long task. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
