export interface ServerAddress {
  serverHost: string;
  port: number | null;
  useHttps: boolean;
}

export type AddressProblem = 'addressInvalid' | 'addressHasPath' | 'portInvalid';

type ParsedAddress =
  { problem: AddressProblem } | { problem?: undefined; serverHost: string; port: number | null };

const ADDRESS_PATTERN = /^(?:https?:\/\/)?([^:/?#]+)(?::([^/?#]*))?(.*)$/;
const LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;
const OCTET_PATTERN = /^(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;
const PRIVATE_IPV4_PATTERN = /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const PRIVATE_NAME_PATTERN = /^[^.]+$|\.(local|internal|home\.arpa)$/;

function isIpv4Address(host: string): boolean {
  const octets = host.split('.');
  return octets.length === 4 && octets.every(octet => OCTET_PATTERN.test(octet));
}

function isHostname(host: string): boolean {
  // URL parsers read a host that ends in a number as IPv4: "134744072" is 8.8.8.8.
  const endsInNumber = /(^|\.)(\d+|0x[\da-f]*)$/.test(host);
  return (
    host.length <= 253 && !endsInNumber && host.split('.').every(label => LABEL_PATTERN.test(label))
  );
}

export function isPrivateHost(host: string): boolean {
  if (isIpv4Address(host)) return PRIVATE_IPV4_PATTERN.test(host);
  return isHostname(host) && PRIVATE_NAME_PATTERN.test(host);
}

export function getScheme(text: string): string | undefined {
  return /^(https?):\/\//.exec(text.trim().toLowerCase())?.[1];
}

/** Reads an IPv4 address or hostname as typed or pasted, with an optional scheme and port. */
export function parseServerAddress(text: string): ParsedAddress {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return { problem: 'addressInvalid' };
  const [, serverHost, portText, path] = match;
  if (!isIpv4Address(serverHost) && !isHostname(serverHost)) return { problem: 'addressInvalid' };
  if (portText === '') return { problem: 'addressInvalid' };
  const port = portText === undefined ? null : Number(portText);
  if (port !== null && !(/^\d+$/.test(portText) && port >= 1 && port <= 65_535)) {
    return { problem: 'portInvalid' };
  }
  if (!/^\/*$/.test(path)) return { problem: 'addressHasPath' };
  return { serverHost, port };
}

export function formatHostAndPort({ serverHost, port }: ServerAddress): string {
  return port === null ? serverHost : `${serverHost}:${port}`;
}

export function formatServerUrl(address: ServerAddress): string {
  const isDefaultPort = address.port === (address.useHttps ? 443 : 80);
  const authority = isDefaultPort ? address.serverHost : formatHostAndPort(address);
  return `${address.useHttps ? 'https' : 'http'}://${authority}`;
}
