import {
  emailSchema,
  isContractorRole,
  userFieldsSchema,
  type UserFields,
} from '@standfast/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** The form keeps its `contractorId` while the field is hidden; a government role parses to null. */
export function createUserFormSchema(
  t: TFunction,
): z.ZodType<UserFields, UserFields> {
  return userFieldsSchema
    .extend({
      email: z
        .string()
        .trim()
        .min(1, t('users.emailRequired'))
        .pipe(emailSchema),
      contractorId: z.string().nullable(),
    })
    .refine(
      ({ role, contractorId }) =>
        !isContractorRole(role) || Boolean(contractorId),
      {
        path: ['contractorId'],
        error: t('errors.contractor_required'),
        // By default, zod skips a refinement while another field is invalid.
        when: () => true,
      },
    )
    .transform(fields =>
      isContractorRole(fields.role)
        ? fields
        : { ...fields, contractorId: null },
    );
}
