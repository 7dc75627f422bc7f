import IconButton from '../IconButton';

export default function SendButton(buttonProps) {
  return <IconButton variant="accent" icon="arrow-up" {...buttonProps} />;
}
