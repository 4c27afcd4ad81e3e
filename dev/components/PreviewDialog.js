import { Modal } from 'react-native';
import './PreviewDialog.css';

/** Stands in for a system dialog. Cancel is shown only with `onCancel`. */
export function PreviewDialog({ title, onDone, onCancel, children }) {
  const handleClose = () => (onCancel ?? onDone)();

  function handleSubmit(event) {
    event.preventDefault();
    onDone();
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={handleClose}>
      <div className="preview-dialog">
        <form className="preview-surface" onSubmit={handleSubmit}>
          <h2>{title}</h2>
          {children}
          <div className="preview-dialog-actions">
            {onCancel && (
              <button type="button" onClick={handleClose}>
                Cancel
              </button>
            )}
            <button type="submit">Done</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
