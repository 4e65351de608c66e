import * as v from 'valibot';
import {PROPERTY_LIST_SCHEMAS, readPropertyList} from './propertyLists';

export function checkPropertyLists(rootDirectory: string): string[] {
  return Object.entries(PROPERTY_LIST_SCHEMAS).flatMap(
    ([relativePath, schema]) => {
      const {issues = []} = v.safeParse(
        schema,
        readPropertyList(rootDirectory, relativePath),
      );
      return issues.map(
        issue => `${relativePath}: ${v.getDotPath(issue)}: ${issue.message}`,
      );
    },
  );
}
