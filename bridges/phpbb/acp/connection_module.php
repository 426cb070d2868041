<?php

namespace rpgcommunity\bridge\acp;

use rpgcommunity\bridge\protocol\signature;
use rpgcommunity\bridge\read\site;

class connection_module
{
	public $u_action;
	public $tpl_name = 'rpg_bridge_connection';
	public $page_title = 'ACP_RPG_BRIDGE';

	public function main()
	{
		global $phpbb_container;

		$board = $phpbb_container->get('rpgcommunity.bridge.board');
		$user = $board->service('user');
		$request = $board->service('request');
		// Whoever holds the secret can act as any member, founders included.
		if ($user->data['user_type'] != USER_FOUNDER)
		{
			trigger_error('RPG_BRIDGE_FOUNDERS_ONLY', E_USER_WARNING);
		}

		add_form_key('rpg_bridge');
		if ($request->is_set_post('lift_limit'))
		{
			if (!check_form_key('rpg_bridge'))
			{
				trigger_error($user->lang('FORM_INVALID') . adm_back_link($this->u_action), E_USER_WARNING);
			}
			$board->config->set('pm_max_msgs', 0);
			$board->db->sql_query('UPDATE ' . GROUPS_TABLE . ' SET group_message_limit = 0');
			$board->service('cache')->destroy('sql', GROUPS_TABLE);
			$board->service('log')->add('admin', $user->data['user_id'], $user->ip, 'LOG_RPG_BRIDGE_LIMIT');
			redirect($this->u_action);
		}
		if ($request->is_set_post('new_secret'))
		{
			if (confirm_box(true))
			{
				$board->config->set('rpg_bridge_secret', signature::new_secret());
				$board->service('log')->add('admin', $user->data['user_id'], $user->ip, 'LOG_RPG_BRIDGE_SECRET');
				redirect($this->u_action);
			}
			confirm_box(false, 'RPG_BRIDGE_NEW_SECRET', build_hidden_fields(['new_secret' => 1]));
		}

		$contact = (int) $board->config['rpg_bridge_contact'];
		$board->service('template')->assign_vars([
			'U_ACTION' => $this->u_action,
			'RPG_BRIDGE_URL' => generate_board_url() . '/',
			'RPG_BRIDGE_SECRET' => $board->config['rpg_bridge_secret'],
			'RPG_BRIDGE_CONTACT' => $contact ? $user->format_date($contact) : '',
			'RPG_BRIDGE_MESSAGES' => (new site($board))->message_state(),
		]);
	}
}
