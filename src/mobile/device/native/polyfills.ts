// uuid calls crypto.getRandomValues.
import 'react-native-get-random-values';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// jose constructs a TextDecoder with `fatal: true` when it is imported.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
