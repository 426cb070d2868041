<?php

if (!defined('IN_PHPBB'))
{
	exit;
}

$lang = array_merge($lang ?? [], [
	'ACP_RPG_BRIDGE' => 'Community app bridge',
	'ACP_RPG_BRIDGE_CONNECTION' => 'Connection',
	'LOG_RPG_BRIDGE_LIMIT' => '<strong>Lifted the limit on private messages per folder</strong>',
	'LOG_RPG_BRIDGE_SECRET' => '<strong>Replaced the secret of the community app bridge</strong>',
	'RPG_BRIDGE_CONTACT' => 'Last contact from the app’s server: %s',
	'RPG_BRIDGE_EXPLAIN' => 'The bridge shows this board’s forums and private messages in the community’s app, under this board’s permissions.',
	'RPG_BRIDGE_FOUNDERS_ONLY' => 'Only a founder can open this page.',
	'RPG_BRIDGE_LIFT_LIMIT' => 'Lift the limit',
	'RPG_BRIDGE_LINES' => 'Paste these lines into community.yaml, then run “rpg-community check”.',
	'RPG_BRIDGE_MESSAGES' => 'Private messages',
	'RPG_BRIDGE_MESSAGES_LIMITED' => 'Private messages are not bridged, because this board limits how many a folder holds. A conversation in the app would fill a folder in minutes, and phpBB would then hold new messages back and delete sent ones.',
	'RPG_BRIDGE_MESSAGES_OFF' => 'Private messages are switched off on this board, so the app keeps its own.',
	'RPG_BRIDGE_MESSAGES_ON' => 'Private messages are bridged.',
	'RPG_BRIDGE_NEW_SECRET' => 'Replace the secret',
	'RPG_BRIDGE_NEW_SECRET_CONFIRM' => 'Replacing the secret cuts the app off from this board until community.yaml has the new one. Replace it?',
	'RPG_BRIDGE_NO_CONTACT' => 'The app’s server has not made contact yet.',
	'RPG_BRIDGE_SECRET_EXPLAIN' => 'Whoever has the secret can read everything and act as any member. If it leaks, replace it here and in community.yaml.',
]);
