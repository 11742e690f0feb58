import type { UserDocument } from '../../../contracts/accounts';
import type {
  CallableName,
  CallableResult,
  ParsedInput,
} from '../../../contracts/callables';
import type { Dependencies } from '../dependencies';

/** A signed-in user whose account exists. */
export interface Caller extends UserDocument {
  id: string;
}

export interface AnonymousCaller {
  ipAddress: string;
}

export type Handler<Name extends CallableName, CallerType = Caller> = (
  dependencies: Dependencies,
  caller: CallerType,
  input: ParsedInput<Name>,
) => Promise<CallableResult<Name>>;
