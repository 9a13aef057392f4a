import { joinParts } from '../../utils/text';

/** The details that distinguish visitors who have the same name. */
export function describeVisitor({ company, phone, email }) {
  return joinParts(company, phone ?? email);
}
