<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\accounts;

class sign_in extends action
{
	/** Where the extension paul999/tfa keeps members' second factors. */
	const SECOND_FACTOR_TABLES = ['tfa_otp_reg', 'tfa_u2f_reg'];

	public function check(array $request): array
	{
		$row = $this->identify(text::as_typed($request['username']), text::as_typed($request['password']));
		if (!$row)
		{
			return ['account' => null];
		}
		$account = (new accounts($this->board))->page(['ids' => [$row['user_id']]])['accounts'][0];
		refusal::unless($account['ban'] || !member::is_banned(member::assume($this->board, $row, $request['address'] ?? '')), 'banned');
		refusal::unless(!$this->has_second_factor((int) $row['user_id']), 'second_factor');
		return ['account' => $account];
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

	private function has_second_factor(int $user_id): bool
	{
		if (!$this->board->service('ext.manager')->is_enabled('paul999/tfa'))
		{
			return false;
		}
		return (bool) array_filter(self::SECOND_FACTOR_TABLES, function (string $name) use ($user_id) {
			$table = $this->board->table($name);
			return $this->board->service('dbal.tools')->sql_table_exists($table) && $this->board->row("SELECT user_id FROM $table WHERE user_id = $user_id");
		});
	}
}
