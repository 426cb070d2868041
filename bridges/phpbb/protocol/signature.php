<?php

namespace rpgcommunity\bridge\protocol;

class signature
{
	public static function new_secret(): string
	{
		return bin2hex(random_bytes(32));
	}

	public static function of(string $secret, string ...$parts): string
	{
		return hash_hmac('sha256', implode("\n", $parts), $secret);
	}
}
