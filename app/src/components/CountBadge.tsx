import { Box } from './plain';
import { Text } from './Text';

const MAX_SHOWN = 99;

/** A red count of what waits. Nothing is drawn for none. */
export function CountBadge({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <Box className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
      <Text variant="micro" color="card" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </Box>
  );
}
