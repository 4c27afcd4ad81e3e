import { TaskButton } from '../../components/TaskButton';
import { useOpenCart } from '../../hooks/useOpenCart';

/** Opens Check-out with the borrower, purpose and items of a finished sheet. */
export function CopyToCartButton({ sheet, ...props }) {
  const openCart = useOpenCart();
  return (
    <TaskButton
      label="Copy to cart"
      task={() => openCart('check_out', { sheetId: sheet.id })}
      {...props}
    />
  );
}
