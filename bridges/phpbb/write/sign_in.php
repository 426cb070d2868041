<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\accounts;

class sign_in extends action
{
	/** Where extensions keep members' second factors. The first holds secrets for codes. */
	const SECOND_FACTOR_TABLES = ['tfa_otp_reg', 'tfa_u2f_reg', 'tfa_registration', 'tfa_methods'];

	public function check(array $request): array
	{
		$row = $this->identify(text::as_typed($request['username']), text::as_typed($request['password']));
		if (!$row)
		{
			return ['account' => null];
		}
		$account = (new accounts($this->board))->page(['ids' => [$row['user_id']]])['accounts'][0];
		refusal::unless($account['ban'] || !member::is_banned(member::assume($this->board, $row, $request['address'] ?? '')), 'banned');
		return ['account' => $account, 'secondFactors' => $this->second_factors((int) $row['user_id'])];
	}

	/** The database provider would ask for a CAPTCHA after a few attempts. The backend limits guesses instead. */
	private function identify(string $username, string $password): ?array
	{
		$db = $this->board->db;
		$row = $this->board->row('SELECT * FROM ' . USERS_TABLE . ' WHERE user_type <> ' . USER_IGNORE . "
			AND username_clean = '" . $db->sql_escape(utf8_encode_ucr(utf8_clean_string($username))) . "'");
		if (!in_array($this->config['auth_method'], ['db', 'oauth']))
		{
			$status = $this->board->service('auth.provider_collection')->get_provider()->login($username, $password)['status'];
			return in_array($status, [LOGIN_SUCCESS, LOGIN_ERROR_ACTIVE]) ? $row : null;
		}

		$passwords = $this->board->service('passwords.manager');
		if (!$row)
		{
			// An unknown name takes as long as a wrong password.
			$passwords->hash($password);
			return null;
		}
		return $password !== '' && $passwords->check($password, $row['user_password'], $row) ? $row : null;
	}

	private function second_factors(int $user_id): array
	{
		$factors = [];
		foreach (self::SECOND_FACTOR_TABLES as $name)
		{
			$table = $this->board->table($name);
			$rows = $this->board->service('dbal.tools')->sql_table_exists($table) ? $this->board->rows("SELECT * FROM $table WHERE user_id = $user_id") : [];
			foreach ($rows as $row)
			{
				$factors[] = $name === 'tfa_otp_reg' ? $row['secret'] : null;
			}
		}
		return $factors;
	}
}
