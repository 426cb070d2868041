<?php

namespace rpgcommunity\bridge\migrations;

use rpgcommunity\bridge\protocol\signature;

class install extends \phpbb\db\migration\migration
{
	public static function depends_on()
	{
		return ['\phpbb\db\migration\data\v330\v330'];
	}

	public function update_schema()
	{
		return ['add_tables' => [
			$this->table_prefix . 'rpg_changes' => [
				'COLUMNS' => [
					'change_id' => ['ULINT', null, 'auto_increment'],
					'kind' => ['VCHAR:16', ''],
					'item_id' => ['ULINT', 0],
				],
				'PRIMARY_KEY' => 'change_id',
			],
			$this->table_prefix . 'rpg_nonces' => [
				'COLUMNS' => [
					'nonce' => ['VCHAR:64', ''],
					'used_time' => ['TIMESTAMP', 0],
				],
				'PRIMARY_KEY' => 'nonce',
			],
			$this->table_prefix . 'rpg_sends' => [
				'COLUMNS' => [
					'user_id' => ['ULINT', 0],
					'send_key' => ['VCHAR:64', ''],
					'kind' => ['VCHAR:16', ''],
					'digest' => ['VCHAR:64', ''],
					'after_id' => ['ULINT', 0],
					'item_id' => ['ULINT', 0],
					'send_time' => ['TIMESTAMP', 0],
				],
				'PRIMARY_KEY' => ['user_id', 'send_key'],
				'KEYS' => ['sent' => ['INDEX', 'send_time']],
			],
		]];
	}

	public function revert_schema()
	{
		return ['drop_tables' => array_keys($this->update_schema()['add_tables'])];
	}

	public function update_data()
	{
		return [
			['config.add', ['rpg_bridge_secret', signature::new_secret()]],
			['config.add', ['rpg_bridge_contact', 0, true]],
			['module.add', ['acp', 'ACP_CAT_DOT_MODS', 'ACP_RPG_BRIDGE']],
			['module.add', ['acp', 'ACP_RPG_BRIDGE', [
				'module_basename' => '\rpgcommunity\bridge\acp\connection_module',
				'modes' => ['connection'],
			]]],
		];
	}
}
