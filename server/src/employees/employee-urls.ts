export const EMPLOYEES_LINK = { href: '/office/employees', label: 'Employees' };

export function getEmployeeUrl(employeeId: string): string {
  return `${EMPLOYEES_LINK.href}/${employeeId}`;
}
