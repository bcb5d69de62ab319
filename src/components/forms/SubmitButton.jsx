import { Button, Notice } from '../common';

/** A Button under errorMessage, if there is one. */
const SubmitButton = ({ errorMessage, ...buttonProps }) => (
  <>
    {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
    <Button {...buttonProps} />
  </>
);

export default SubmitButton;
