<?php

namespace rpgcommunity\bridge\acp;

class connection_info
{
	public function module()
	{
		return [
			'filename' => '\rpgcommunity\bridge\acp\connection_module',
			'title' => 'ACP_RPG_BRIDGE',
			'modes' => ['connection' => [
				'title' => 'ACP_RPG_BRIDGE_CONNECTION',
				'auth' => 'ext_rpgcommunity/bridge && acl_a_board',
				'cat' => ['ACP_RPG_BRIDGE'],
			]],
		];
	}
}
