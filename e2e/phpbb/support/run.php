<?php

// Runs the PHP on standard input inside the board in the working folder, as its founder, and prints what it returns.
define('IN_PHPBB', true);
$phpbb_root_path = './';
$phpEx = 'php';
error_reporting(E_ERROR);
require './common.php';
foreach (['functions_admin', 'functions_user', 'functions_posting', 'functions_privmsgs', 'acp/auth'] as $file)
{
	require_once "./includes/$file.php";
}

if ($phpbb_container->has('rpgcommunity.bridge.board'))
{
	set_error_handler([\rpgcommunity\bridge\protocol\server::class, 'throw_error']);
	$board = $phpbb_container->get('rpgcommunity.bridge.board');
	new \rpgcommunity\bridge\board\member($board, ['accountId' => 2]);
}
['code' => $code, 'input' => $input] = json_decode(stream_get_contents(STDIN), true);
echo json_encode(eval($code));
garbage_collection();
